import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // The dependency scan does not follow workers, and a late discovery reloads the page.
  optimizeDeps: { entries: ['index.html', `${import.meta.dirname}/src/**/*.worker.ts`] },
  // MapLibre is one module of about 1 MB. Only pages that show a map load it.
  build: { chunkSizeWarningLimit: 1200 },
});
