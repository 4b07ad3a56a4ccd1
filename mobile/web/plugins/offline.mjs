import { VitePWA } from 'vite-plugin-pwa';

const icon = (size, purpose) => ({
  src: `icon-${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

/**
 * Makes the app installable, and able to open with no signal. The worker keeps the app's own files
 * and never answers for the API, so its cache holds nothing of any player.
 */
export const offline = () =>
  VitePWA({
    // services/releases.web.js registers it.
    injectRegister: false,
    // With no closing slash, so that /app, as people type it, opens offline too.
    scope: '/app',
    manifest: {
      name: 'Squash Match Record',
      short_name: 'Squash',
      description: 'A lifelong record of your squash matches',
      theme_color: '#000000',
      background_color: '#000000',
      icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
    },
    includeManifestIcons: false,
    workbox: {
      globPatterns: ['index.html', 'assets/*.{css,js,svg,woff2}'],
      navigateFallbackAllowlist: [/^\/app\b/],
      inlineWorkboxRuntime: true,
      skipWaiting: true,
      clientsClaim: true,
    },
  });
