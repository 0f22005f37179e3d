function getDroppedFiles({ items }) {
  return [...items]
    .filter(
      item => item.kind === 'file' && !item.webkitGetAsEntry()?.isDirectory,
    )
    .map(item => item.getAsFile());
}

export function createBrowserDropSource(disk) {
  const listeners = new Set();

  function handleDrop(event) {
    event.preventDefault();
    const files = getDroppedFiles(event.dataTransfer);
    if (files.length > 0) {
      const source = disk.importFiles('files', files);
      listeners.forEach(listener => listener(source));
    }
  }

  // Assigning the handlers replaces those of the previous page load on the frame page.
  for (const targetWindow of [window, window.parent]) {
    targetWindow.ondragover = event => event.preventDefault();
    targetWindow.ondrop = handleDrop;
  }

  return {
    addDropListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
