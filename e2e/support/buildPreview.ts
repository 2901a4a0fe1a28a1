// Builds the preview once for all workers.

import { build } from 'vite';
import { createViteConfig } from '../../dev/viteConfig';

export default async function buildPreview() {
  await build(createViteConfig('production'));
}
