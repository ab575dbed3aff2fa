import type { Circle } from "../circle";
import type { Point2 } from "../types";

/** The errors are sums of squared distances. */
interface RunFit {
  readonly lineError: number;
  /** Not finite for collinear samples. */
  readonly circleError: number;
  readonly circle: Circle;
}

function accumulateValues(samples: readonly Point2[], getValue: (x: number, y: number) => number) {
  const sums = new Float64Array(samples.length + 1);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    sums[index + 1] = sums[index] + getValue(sample[0] - samples[0][0], sample[1] - samples[0][1]);
  }
  return sums;
}

/**
 * Returns a function that fits a line and a circle to the samples from `first` to `last`, by least
 * squares and in constant time. The circle is Kåsa's fit, a linear regression of z = x² + y².
 */
export function createRunFitter(samples: readonly Point2[]) {
  const sumsX = accumulateValues(samples, (x) => x);
  const sumsY = accumulateValues(samples, (_, y) => y);
  const sumsXX = accumulateValues(samples, (x) => x * x);
  const sumsYY = accumulateValues(samples, (_, y) => y * y);
  const sumsXY = accumulateValues(samples, (x, y) => x * y);
  const sumsXZ = accumulateValues(samples, (x, y) => x * (x * x + y * y));
  const sumsYZ = accumulateValues(samples, (x, y) => y * (x * x + y * y));
  const sumsZZ = accumulateValues(samples, (x, y) => (x * x + y * y) ** 2);

  return (first: number, last: number): RunFit => {
    const end = last + 1;
    const count = end - first;
    const x = (sumsX[end] - sumsX[first]) / count;
    const y = (sumsY[end] - sumsY[first]) / count;
    // Two letters name a covariance.
    const xx = (sumsXX[end] - sumsXX[first]) / count - x * x;
    const yy = (sumsYY[end] - sumsYY[first]) / count - y * y;
    const xy = (sumsXY[end] - sumsXY[first]) / count - x * y;
    const z = xx + yy + x * x + y * y;
    const xz = (sumsXZ[end] - sumsXZ[first]) / count - x * z;
    const yz = (sumsYZ[end] - sumsYZ[first]) / count - y * z;
    const zz = (sumsZZ[end] - sumsZZ[first]) / count - z * z;

    const divisor = 2 * (xx * yy - xy * xy);
    const centerX = (xz * yy - yz * xy) / divisor;
    const centerY = (yz * xx - xz * xy) / divisor;
    const squaredRadius = xx + yy + (centerX - x) * (centerX - x) + (centerY - y) * (centerY - y);
    return {
      lineError: (count * (xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy))) / 2,
      circleError: (count * Math.abs(zz - 2 * (centerX * xz + centerY * yz))) / (4 * squaredRadius),
      circle: {
        center: [samples[0][0] + centerX, samples[0][1] + centerY],
        radius: Math.sqrt(squaredRadius),
      },
    };
  };
}
