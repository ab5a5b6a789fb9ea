import { PREVIEW_CHOICES } from './previewOptions';

const optionsForm = document.getElementById('options') as HTMLFormElement;
const videoFileInput = document.getElementById('video-file') as HTMLInputElement;
const sizeSelect = document.getElementById('size') as HTMLSelectElement;
const appFrame = document.getElementById('app') as HTMLIFrameElement;

const selects = Object.entries(PREVIEW_CHOICES).map(([name, choices]) => {
  const select = Object.assign(document.createElement('select'), { name });
  select.append(...choices.map(choice => new Option(choice)));
  const label = document.createElement('label');
  label.append(name, select);
  optionsForm.append(label);
  return select;
});

function loadApp(): void {
  appFrame.src = `app.html?${new URLSearchParams(selects.map(({ name, value }) => [name, value]))}`;
}

function resizeApp(): void {
  [appFrame.width, appFrame.height] = sizeSelect.value.split(' × ');
}

optionsForm.addEventListener('change', loadApp);
sizeSelect.addEventListener('change', resizeApp);
videoFileInput.addEventListener('change', () => {
  optionsForm.source.value = 'Real model';
  loadApp();
});
resizeApp();
loadApp();
