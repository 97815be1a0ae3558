export * from './interactions';
export * from './renderApp';
export * from './renderWithProviders';
export * from './reportFixtures';
export * from './selectOption';
