import { clampToRange } from "@/lib/common/math";

/** One weighted error term. */
export interface Residual {
  value: number;
  /** Returns its non-zero derivatives by ascending parameter index. A rejected step needs none. */
  computeGradient: () => { indices: readonly number[]; derivatives: readonly number[] };
}

export interface Parameter {
  minimum: number;
  maximum: number;
  /** The value to start from and to prefer. */
  preferred: number;
  /** The cost of each squared unit of distance from `preferred`. */
  stiffness: number;
  /** The cost of each squared unit of one step, which makes angles and lengths comparable. */
  stepCost: number;
}

interface StoppingCriteria {
  maxIterationCount: number;
  /** Above this cost, a step that gains little does not end the search. */
  acceptableCost: number;
}

interface Estimate {
  values: number[];
  residuals: Residual[];
  cost: number;
}

/** The undamped Gauss–Newton system `matrix` · step = `descent`. */
interface NormalEquations {
  /** The lower triangle. */
  matrix: number[][];
  /** Each row of `matrix` is zero before this column. */
  firstColumns: number[];
  descent: number[];
}

const INITIAL_DAMPING = 1;
const DAMPING_DECREASE = 0.35;
const DAMPING_INCREASE = 15;
/** A search that runs out of iterations ends with short steps, which settle its largest weights. */
const FINAL_ITERATION_COUNT = 4;
const FINAL_DAMPING = 10;
const MIN_RELATIVE_IMPROVEMENT = 0.02;
/** Added to the diagonal to hold a parameter that is being pushed past its bound. */
const BOUND_STIFFNESS = 1e9;

/**
 * Solves `matrix` · x = `vector` in place by Cholesky, given the lower triangle of `matrix`. Each
 * row is zero before its entry in `firstColumns`, and so is the factor's.
 */
function solveSymmetricSystem(
  matrix: number[][],
  firstColumns: number[],
  vector: number[],
): number[] {
  matrix.forEach((row, rowIndex) => {
    const firstColumn = firstColumns[rowIndex];
    let diagonal = row[rowIndex];
    let remainder = vector[rowIndex];
    for (let column = firstColumn; column < rowIndex; column++) {
      const pivotRow = matrix[column];
      let entry = row[column];
      const firstIndex = firstColumns[column] > firstColumn ? firstColumns[column] : firstColumn;
      for (let index = firstIndex; index < column; index++) entry -= row[index] * pivotRow[index];
      entry /= pivotRow[column];
      row[column] = entry;
      diagonal -= entry * entry;
      remainder -= entry * vector[column];
    }
    row[rowIndex] = Math.sqrt(diagonal);
    vector[rowIndex] = remainder / row[rowIndex];
  });

  for (let rowIndex = matrix.length - 1; rowIndex >= 0; rowIndex--) {
    const row = matrix[rowIndex];
    vector[rowIndex] /= row[rowIndex];
    for (let column = firstColumns[rowIndex]; column < rowIndex; column++)
      vector[column] -= row[column] * vector[rowIndex];
  }
  return vector;
}

function buildNormalEquations(
  parameters: readonly Parameter[],
  { values, residuals }: Estimate,
): NormalEquations {
  const matrix = parameters.map((_, index) => Array<number>(index + 1).fill(0));
  const firstColumns = parameters.map((_, index) => index);
  const descent = parameters.map(
    ({ preferred, stiffness }, index) => stiffness * (preferred - values[index]),
  );
  for (const { value, computeGradient } of residuals) {
    const { indices, derivatives } = computeGradient();
    for (let rowTerm = 0; rowTerm < indices.length; rowTerm++) {
      const derivative = derivatives[rowTerm];
      if (derivative === 0) continue;
      const rowIndex = indices[rowTerm];
      const row = matrix[rowIndex];
      if (indices[0] < firstColumns[rowIndex]) firstColumns[rowIndex] = indices[0];
      descent[rowIndex] -= derivative * value;
      for (let term = 0; term <= rowTerm; term++)
        row[indices[term]] += derivative * derivatives[term];
    }
  }
  return { matrix, firstColumns, descent };
}

function computeNextValues(
  parameters: readonly Parameter[],
  values: readonly number[],
  { matrix, firstColumns, descent }: NormalEquations,
  damping: number,
): number[] {
  const dampedMatrix = parameters.map(({ minimum, maximum, stiffness, stepCost }, index) => {
    const isBlocked = descent[index] < 0 ? values[index] <= minimum : values[index] >= maximum;
    const row = matrix[index].slice();
    row[index] += isBlocked ? BOUND_STIFFNESS : stiffness + damping * stepCost;
    return row;
  });
  const step = solveSymmetricSystem(dampedMatrix, firstColumns, descent.slice());
  return parameters.map(({ minimum, maximum }, index) =>
    clampToRange(values[index] + step[index], minimum, maximum),
  );
}

/** Minimises the sum of squared residuals within the parameters' bounds, by Levenberg–Marquardt. */
export function minimizeResiduals(
  parameters: readonly Parameter[],
  listResiduals: (values: readonly number[]) => Residual[],
  { maxIterationCount, acceptableCost }: StoppingCriteria,
): number[] {
  function evaluateValues(values: number[]): Estimate {
    const residuals = listResiduals(values);
    let cost = 0;
    for (const { value } of residuals) cost += value * value;
    parameters.forEach(({ preferred, stiffness }, index) => {
      const offset = values[index] - preferred;
      cost += stiffness * offset * offset;
    });
    return { values, residuals, cost };
  }

  let best = evaluateValues(parameters.map((parameter) => parameter.preferred));
  let equations: NormalEquations | undefined;
  let damping = INITIAL_DAMPING;
  for (let iteration = 0; iteration < maxIterationCount; iteration++) {
    if (iteration === maxIterationCount - FINAL_ITERATION_COUNT)
      damping = Math.max(damping, FINAL_DAMPING);
    equations ??= buildNormalEquations(parameters, best);
    const candidate = evaluateValues(
      computeNextValues(parameters, best.values, equations, damping),
    );
    const improvement = 1 - candidate.cost / best.cost;
    damping *= improvement > 0 ? DAMPING_DECREASE : DAMPING_INCREASE;
    if (improvement > 0) {
      best = candidate;
      equations = undefined;
    }
    if (Math.abs(improvement) < MIN_RELATIVE_IMPROVEMENT && best.cost < acceptableCost) break;
  }
  return best.values;
}
