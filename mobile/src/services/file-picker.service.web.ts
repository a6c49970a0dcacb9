// Lets the person choose a file in the browser's dialog.
import type { PickedFile } from './file-picker.service';

export function pickFile(_maxBytes: number): Promise<PickedFile | undefined> {
  // Safari reports no choice from an input that is outside the page.
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', hidden: true });
  return new Promise<PickedFile | undefined>(resolve => {
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, size: file.size, part: file });
    };
    input.click();
  }).finally(() => input.remove());
}
