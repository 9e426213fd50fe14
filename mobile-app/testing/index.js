export { createExtractedRow, createFakeServer } from '../../dev/fake-server';
export { setAppState } from './appState';
export * from './interactions';
export { renderApp, renderScreen } from './render';
export { createPickedFile, createTestServices } from './testServices';
export { overrideWindowDimensions } from './windowDimensions';
