import { requestLocation, useLocationStore } from './locationStore';

test("prompts again after Android's one-time permission has lapsed", async () => {
  const position = { lat: 55, lon: 83 };

  await requestLocation({
    getPermission: async () => 'denied',
    requestPermission: async () => 'granted',
    getPosition: async () => position,
  });

  expect(useLocationStore.getState()).toEqual({ permission: 'granted', position });
});
