import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { DEVICES } from '../devices';
import { ControlPanel } from './ControlPanel';

const MIN_FRAMED_WIDTH = 800;
const PANEL_WIDTH = 360;
const STAGE_MARGIN = 56;

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function useWindowSize() {
  return {
    width: useSyncExternalStore(subscribeToResize, () => window.innerWidth),
    height: useSyncExternalStore(subscribeToResize, () => window.innerHeight),
  };
}

/** Returns the iframe's `window.preview`, which every reload of the app replaces. */
function usePreview(iframeRef) {
  const [preview, setPreview] = useState(null);
  useEffect(() => {
    function handleMessage(event) {
      if (event.data === 'previewReady') {
        setPreview(iframeRef.current.contentWindow.preview);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [iframeRef]);
  return preview;
}

function getScreenStyle({ width, height, cornerRadius }, windowSize) {
  const scale = Math.min(
    1,
    (windowSize.width - PANEL_WIDTH - STAGE_MARGIN) / width,
    (windowSize.height - STAGE_MARGIN) / height,
  );
  return {
    width,
    height,
    borderRadius: cornerRadius,
    transform: `scale(${scale})`,
  };
}

export function FramePage() {
  const iframeRef = useRef(null);
  const preview = usePreview(iframeRef);
  const windowSize = useWindowSize();
  const [device, setDevice] = useState('phone');
  const isFramed = windowSize.width >= MIN_FRAMED_WIDTH;

  useEffect(() => {
    preview?.setConditions({ device: isFramed ? device : null });
  }, [preview, device, isFramed]);

  async function restartApp() {
    await preview.waitForStoreWrites();
    iframeRef.current.contentWindow.location.reload();
  }

  return (
    <div className="page">
      <main className="stage">
        <iframe
          ref={iframeRef}
          title="FileTally"
          src="/app"
          className={isFramed ? 'framed' : undefined}
          style={
            isFramed ? getScreenStyle(DEVICES[device], windowSize) : undefined
          }
        />
      </main>
      {isFramed && (
        <aside className="panel">
          <h1>FileTally preview</h1>
          <p>
            The app’s own screens on a simulated phone. Pick from the sample
            library or your computer, or drop files on the screen.{' '}
            <a
              href="/app"
              onClick={() => preview?.setConditions({ device: null })}
            >
              Open without the frame
            </a>
          </p>
          {preview && (
            <ControlPanel
              preview={preview}
              device={device}
              onDeviceChange={setDevice}
              onRestart={restartApp}
            />
          )}
        </aside>
      )}
    </div>
  );
}
