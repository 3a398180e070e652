/** Yields the problems of reading and those of matching, each already sorted, in row order. */
export function* iterateProblems(register, match) {
  const matchProblems = match.problems[Symbol.iterator]();
  let next = matchProblems.next();
  for (const problem of register.problems) {
    for (; !next.done && next.value.row < problem.row; next = matchProblems.next())
      yield next.value;
    yield problem;
  }
  for (; !next.done; next = matchProblems.next()) yield next.value;
}
