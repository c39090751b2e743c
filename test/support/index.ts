export * from './FakeMapView';
export * from './fakeServices';
export * from './FakeWebSocket';
export * from './renderApp';
