import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  build: {
    // react-admin and Material UI make one large chunk, which an operator loads once.
    chunkSizeWarningLimit: 1600,
    // Their 'use client' directives concern server rendering only.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
