async function callService(page, serviceName, operationName, parameters) {
  const { value, failure } = await page.evaluate(
    async call => {
      const service = window.preview.services[call.serviceName];
      try {
        return { value: await service[call.operationName](...call.parameters) };
      } catch ({ code, message }) {
        return { failure: { code, message } };
      }
    },
    { serviceName, operationName, parameters },
  );
  if (failure) {
    throw Object.assign(new Error(failure.message), { code: failure.code });
  }
  return value;
}

/** Returns an object whose methods call the page's service `serviceName`. Errors keep their `code`. */
function createRemoteService(page, serviceName) {
  return new Proxy(
    {},
    {
      get:
        (_, operationName) =>
        (...parameters) =>
          callService(page, serviceName, operationName, parameters),
    },
  );
}

module.exports = { createRemoteService };
