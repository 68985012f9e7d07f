import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { nativeSourcePlugin } from './server/nativeSourcePlugin.mts';

// Libraries ship their browser implementations as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

export default defineConfig({
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [nativeSourcePlugin, react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // react-native-toast-message ships JSX in `.js` files.
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
});
