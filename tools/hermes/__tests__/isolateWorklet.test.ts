import { isolateWorklet, markAsHostValue } from '../isolateWorklet';

describe('isolateWorklet', () => {
  it('calls a captured worklet', () => {
    function doubleValue(value) {
      'worklet';
      return value * 2;
    }
    function quadrupleValue(value) {
      'worklet';
      return doubleValue(doubleValue(value));
    }

    expect(isolateWorklet(quadrupleValue)(3)).toBe(12);
  });

  it('throws for a captured function without the directive', () => {
    const doubleValue = value => value * 2;
    function quadrupleValue(value) {
      'worklet';
      return doubleValue(doubleValue(value));
    }

    expect(() => isolateWorklet(quadrupleValue)).toThrow(`"doubleValue" has no 'worklet'`);
  });

  it('copies a captured object', () => {
    const counter = { count: 0 };
    function incrementCount() {
      'worklet';
      counter.count += 1;
    }

    isolateWorklet(incrementCount)();

    expect(counter.count).toBe(0);
  });

  it('shares a host object by reference', () => {
    const counter = markAsHostValue({ count: 0 });
    function incrementCount() {
      'worklet';
      counter.count += 1;
    }

    isolateWorklet(incrementCount)();

    expect(counter.count).toBe(1);
  });

  it('drops the length of a captured typed array', () => {
    const values = new Float32Array(4);
    function getLength() {
      'worklet';
      return values.length;
    }

    expect(isolateWorklet(getLength)()).toBeUndefined();
  });
});
