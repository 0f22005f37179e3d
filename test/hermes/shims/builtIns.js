function defineMethod(target, name, value) {
  Object.defineProperty(target, name, {
    value,
    configurable: true,
    writable: true,
  });
}

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

const typedArrayPrototype = Object.getPrototypeOf(Uint8Array.prototype);
defineMethod(Array.prototype, 'at', getElementAt);
defineMethod(String.prototype, 'at', getElementAt);
defineMethod(typedArrayPrototype, 'at', getElementAt);

defineMethod(Promise, 'allSettled', promises =>
  Promise.all(
    Array.from(promises, promise =>
      Promise.resolve(promise).then(
        value => ({ status: 'fulfilled', value }),
        reason => ({ status: 'rejected', reason }),
      ),
    ),
  ),
);
