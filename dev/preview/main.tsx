import {createRoot} from 'react-dom/client';

const MAX_PHONE_WIDTH = 600;

async function renderPreview(container: HTMLElement): Promise<void> {
  // The frame loads this page again in an iframe, where the window has a phone's size.
  const Page =
    window.innerWidth > MAX_PHONE_WIDTH
      ? (await import('./frame/PhoneFrame')).PhoneFrame
      : (await import('./phone/Phone')).Phone;
  createRoot(container).render(<Page />);
}

renderPreview(document.getElementById('root') as HTMLElement);
