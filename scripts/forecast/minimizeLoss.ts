const STEP_FACTORS = [1.4, 1.2, 1.1, 1.05];
const MIN_IMPROVEMENT = 1e-6;

/**
 * Coordinate search over positive parameters: scales one at a time up or down while that lowers
 * the loss, then repeats with a smaller factor.
 */
export function minimizeLoss<Parameters extends Record<string, number>>(
  initialParameters: Parameters,
  computeLoss: (parameters: Parameters) => number,
): Parameters {
  let bestParameters = initialParameters;
  let minLoss = computeLoss(bestParameters);

  function improveParameters(stepFactor: number): boolean {
    const previousLoss = minLoss;
    for (const [name, value] of Object.entries(bestParameters)) {
      for (const scaledValue of [value * stepFactor, value / stepFactor]) {
        const candidate = { ...bestParameters, [name]: Number(scaledValue.toPrecision(3)) };
        const loss = computeLoss(candidate);
        if (loss < minLoss - MIN_IMPROVEMENT) {
          bestParameters = candidate;
          minLoss = loss;
          break;
        }
      }
    }
    return minLoss < previousLoss;
  }

  for (const stepFactor of STEP_FACTORS) {
    let hasImproved = true;
    while (hasImproved) hasImproved = improveParameters(stepFactor);
  }
  return bestParameters;
}
