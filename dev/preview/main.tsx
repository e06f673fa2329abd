// The browser entry point. The controls render in the page around the phone.
import {createRoot} from 'react-dom/client';
import {PreviewControls} from './controls/PreviewControls';
import {PreviewPhone} from './navigation/PreviewPhone';
import {createPreview} from './preview';

async function main(): Promise<void> {
  const preview = await createPreview();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <PreviewPhone navigation={preview.navigation} runtime={preview.runtime} />,
  );
  const controlsElement = window.parent.document.getElementById('controls');
  if (controlsElement !== null) {
    createRoot(controlsElement).render(<PreviewControls preview={preview} />);
  }
  window.preview = preview;
}

void main();
