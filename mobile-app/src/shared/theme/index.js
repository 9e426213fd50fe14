export { withOpacity } from './color';
export * from './layout';
export * from './ThemeProvider';
export * from './tokens';
