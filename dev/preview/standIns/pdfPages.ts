// Draws a PDF with pdf.js, because headless Chromium has no PDF plug-in.

import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

const MAX_PAGE_WIDTH = 640;
const PAGE_MARGIN = 12;

GlobalWorkerOptions.workerSrc = workerUrl;

async function renderPdfPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const width = Math.min(window.innerWidth - 2 * PAGE_MARGIN, MAX_PAGE_WIDTH);
  const scale =
    (width * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = `display: block; width: ${width}px; max-width: 100%; margin: ${PAGE_MARGIN}px auto`;

  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('The canvas has no 2D context.');
  await page.render({ canvasContext, viewport }).promise;

  // Screen readers read a canvas's fallback content.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  return canvas;
}

export async function renderPdfPages(
  url: string
): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({ url, isEvalSupported: false });
  try {
    const pdf = await loadingTask.promise;
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_value, index) =>
        pdf.getPage(index + 1).then(renderPdfPage)
      )
    );
  } finally {
    await loadingTask.destroy();
  }
}
