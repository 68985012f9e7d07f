import { act, renderHook } from '@testing-library/react-native';
import { useNativeGravity } from './nativeGravity';

const mockSensor = { get: jest.fn() };
jest.mock('react-native-reanimated', () => ({
  SensorType: { GRAVITY: 3 },
  useAnimatedSensor: () => ({ sensor: mockSensor }),
}));
jest.useFakeTimers();

function sampleGravity(value) {
  mockSensor.get.mockReturnValue({ ...value, interfaceOrientation: 0 });
  const { result } = renderHook(useNativeGravity);
  act(() => jest.advanceTimersByTime(200));
  return result.current;
}

test('returns the latest sample', () => {
  expect(sampleGravity({ x: 0.5, y: -9.7, z: 1 })).toEqual({
    x: 0.5,
    y: -9.7,
    z: 1,
  });
});

test('returns null for the zero vector of a phone without the sensor', () => {
  expect(sampleGravity({ x: 0, y: 0, z: 0 })).toBeNull();
});
