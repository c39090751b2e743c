export * from './device';
export * from './FakeMapView';
export * from './fakeServices';
export * from './FakeWebSocket';
export * from './flows';
export * from './queries';
export * from './renderApp';
export * from './timers';
