export interface ColorPair {
  fill: string;
  label: string;
}

// Every text colour has a contrast of at least 4.5:1 on the surface that it is used on.

export const LIGHT_COLORS = {
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f3f4f6',
  divider: '#e5e7eb',
  controlBorder: '#848b98',
  chipBorder: '#d1d5db',
  markerOutline: '#1f2937',
  scrim: 'rgba(17, 24, 39, 0.55)',
  text: {
    primary: '#1f2937',
    label: '#374151',
    secondary: '#636b78',
    link: '#2563eb',
    error: '#b91c1c',
    warning: '#92400e',
    success: '#0f766e',
  },
  primary: { fill: '#2563eb', label: '#ffffff' },
  primarySoft: { fill: '#dbeafe', label: '#1d4ed8' },
  iconCircle: { fill: '#eff6ff', label: '#2563eb' },
  neutral: { fill: '#e5e7eb', label: '#374151' },
  danger: { fill: '#dc2626', label: '#ffffff' },
  header: { fill: '#2563eb', label: '#ffffff', subtitle: '#eff6ff' },
  headerButton: { fill: '#1d4ed8', label: '#ffffff' },
  hero: { fill: '#1a365d', label: '#ffffff', subtitle: '#cbd5e1' },
  logo: { fill: '#ffffff', label: '#2563eb' },
  toast: { fill: '#1f2937', label: '#ffffff' },
  offline: { fill: '#fbbf24', label: '#78350f' },
  banner: {
    info: { fill: '#e0f2fe', label: '#0c4a6e', edge: '#0284c7' },
    warning: { fill: '#fff3cd', label: '#92400e', edge: '#f59e0b' },
    error: { fill: '#fee2e2', label: '#991b1b', edge: '#dc2626' },
  },
  status: {
    open: { fill: '#b91c1c', label: '#ffffff', text: '#b91c1c' },
    in_response: { fill: '#f59e0b', label: '#111827', text: '#b45309' },
    closed: { fill: '#0f766e', label: '#ffffff', text: '#0f766e' },
  },
  severity: {
    '1': { fill: '#fef9c3', label: '#111827' },
    '2': { fill: '#fcd34d', label: '#111827' },
    '3': { fill: '#f97316', label: '#111827' },
    '4': { fill: '#b91c1c', label: '#ffffff' },
    '5': { fill: '#581c87', label: '#ffffff' },
  },
};

export type ThemeColors = typeof LIGHT_COLORS;

export const DARK_COLORS: ThemeColors = {
  page: '#111827',
  card: '#1f2937',
  inset: '#273244',
  divider: '#374151',
  controlBorder: '#848b98',
  chipBorder: '#4b5563',
  markerOutline: '#f9fafb',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: {
    primary: '#f9fafb',
    label: '#d1d5db',
    secondary: '#9ca3af',
    link: '#60a5fa',
    error: '#f87171',
    warning: '#fde68a',
    success: '#14b8a6',
  },
  primary: { fill: '#60a5fa', label: '#111827' },
  primarySoft: { fill: '#1e3a5f', label: '#93c5fd' },
  iconCircle: { fill: '#1e3a5f', label: '#93c5fd' },
  neutral: { fill: '#374151', label: '#d1d5db' },
  danger: { fill: '#f87171', label: '#111827' },
  header: { fill: '#1a365d', label: '#ffffff', subtitle: '#cbd5e1' },
  headerButton: { fill: '#1d4ed8', label: '#ffffff' },
  hero: { fill: '#1a365d', label: '#ffffff', subtitle: '#cbd5e1' },
  logo: { fill: '#ffffff', label: '#2563eb' },
  toast: { fill: '#f3f4f6', label: '#111827' },
  offline: { fill: '#fbbf24', label: '#78350f' },
  banner: {
    info: { fill: '#0c4a6e', label: '#e0f2fe', edge: '#0284c7' },
    warning: { fill: '#451a03', label: '#fde68a', edge: '#f59e0b' },
    error: { fill: '#450a0a', label: '#fecaca', edge: '#f87171' },
  },
  status: {
    open: { fill: '#ef4444', label: '#111827', text: '#f87171' },
    in_response: { fill: '#fcd34d', label: '#111827', text: '#fcd34d' },
    closed: { fill: '#14b8a6', label: '#111827', text: '#14b8a6' },
  },
  severity: {
    '1': { fill: '#fef9c3', label: '#111827' },
    '2': { fill: '#fcd34d', label: '#111827' },
    '3': { fill: '#f97316', label: '#111827' },
    '4': { fill: '#b91c1c', label: '#ffffff' },
    '5': { fill: '#581c87', label: '#ffffff' },
  },
};
