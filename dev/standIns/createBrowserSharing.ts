import type { Sharing } from '@/services/sharing/Sharing';

/** Downloads the image inside the view, which is a DOM element in the browser. */
export function createBrowserSharing(): Sharing {
  return {
    async shareView(view, title) {
      const image = (view as unknown as HTMLElement).querySelector('img');
      if (!image) throw new Error(`The view of "${title}" has no img element`);
      const anchor = document.createElement('a');
      anchor.href = image.src;
      anchor.download = `${title}.png`;
      anchor.click();
    },
  };
}
