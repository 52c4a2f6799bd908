/** Colours of what is drawn on the map. After a change, run `npm run generate:pins`. */
export const MAP_COLORS = {
  light: {
    background: '#eef1f5',
    grid: '#c3c9d2',
    outline: '#ffffff',
    shadow: '#0f172a',
    device: '#2563eb',
  },
  dark: {
    background: '#161e2c',
    grid: '#414c5e',
    outline: '#f9fafb',
    shadow: '#000000',
    device: '#3b82f6',
  },
};
