/** The month recap is shared as an image, so it looks the same in both schemes. */
export const recapColors = {
  background: ['#0B1E45', '#0A4A66', '#0C8A84'],
  glow: ['rgba(126, 92, 230, 0.7)', 'rgba(126, 92, 230, 0)'],
  ring: ['#F7C965', '#FF9C7E'],
  text: '#FFFFFF',
  textSecondary: '#A9E8E4',
  textMuted: 'rgba(255, 255, 255, 0.6)',
  tile: 'rgba(4, 20, 40, 0.55)',
  tileBorder: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.12)',
  waves: ['rgba(95, 212, 203, 0.35)', 'rgba(169, 232, 228, 0.6)', '#F2FAF9'],
  footerText: '#06302F',
  footerTextSecondary: '#4A5B5B',
  brand: '#096965',
} as const;
