/** Encrypts or decrypts with RC4, which PDF used before AES and current crypto libraries omit. */
export function applyRc4(key, bytes) {
  const state = new Uint8Array(256).map((_byte, index) => index);
  function swapState(firstIndex, secondIndex) {
    const firstByte = state[firstIndex];
    state[firstIndex] = state[secondIndex];
    state[secondIndex] = firstByte;
  }

  let swapIndex = 0;
  for (let index = 0; index < state.length; index++) {
    swapIndex = (swapIndex + state[index] + key[index % key.length]) & 0xff;
    swapState(index, swapIndex);
  }

  swapIndex = 0;
  return bytes.map((byte, position) => {
    const index = (position + 1) & 0xff;
    swapIndex = (swapIndex + state[index]) & 0xff;
    swapState(index, swapIndex);
    return byte ^ state[(state[index] + state[swapIndex]) & 0xff];
  });
}
