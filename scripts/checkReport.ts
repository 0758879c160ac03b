/** Prints one result, and makes the process exit with code 1 if `isPassing` is false. */
export function reportCheck(description: string, isPassing: boolean): void {
  console.log(`${isPassing ? 'ok  ' : 'FAIL'} ${description}`);
  if (!isPassing) process.exitCode = 1;
}

/** Checks that two lists hold the same items in any order, and prints `actual` if they differ. */
export function reportListCheck(description: string, actual: string[], expected: string[]): void {
  const isPassing = [...actual].sort().join() === [...expected].sort().join();
  reportCheck(isPassing ? description : `${description}; found [${actual.join(', ')}]`, isPassing);
}
