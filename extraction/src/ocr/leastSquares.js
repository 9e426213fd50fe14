/**
 * Solves a weighted ridge regression. Each observation is `{ terms, target, weight }`, and
 * `penalties[i]` (positive) pulls coefficient `i` towards zero.
 */
export function solveLeastSquares(observations, penalties) {
  const size = penalties.length;
  const matrix = penalties.map((penalty, row) => {
    const equation = new Float64Array(size + 1);
    equation[row] = penalty;
    for (const { terms, target, weight } of observations) {
      for (let column = 0; column < size; column++) {
        equation[column] += weight * terms[row] * terms[column];
      }
      equation[size] += weight * terms[row] * target;
    }
    return equation;
  });

  // The normal equations are positive definite, so Gauss-Jordan elimination needs no pivoting.
  matrix.forEach((pivotRow, pivot) => {
    for (const equation of matrix) {
      if (equation === pivotRow) continue;
      const factor = equation[pivot] / pivotRow[pivot];
      for (let column = pivot; column <= size; column++)
        equation[column] -= factor * pivotRow[column];
    }
  });
  return matrix.map((equation, row) => equation[size] / equation[row]);
}
