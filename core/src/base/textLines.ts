/** Turns bytes, cut anywhere, into lines. Of one that is longer than `longestChars`, only enough is kept to show that. */
export function createLineSplitter(longestChars: number, onLine: (line: string) => void) {
  const decoder = new TextDecoder();
  let line = '';

  function extend(text: string) {
    if (line.length <= longestChars) line += text;
  }

  function endLine() {
    const whole = line;
    line = '';
    onLine(whole);
  }

  return {
    take(bytes: Uint8Array) {
      const parts = decoder.decode(bytes, { stream: true }).split('\n');
      const unfinished = parts.pop()!;
      for (const part of parts) {
        extend(part);
        endLine();
      }
      extend(unfinished);
    },
    /** For a last line that has no end. */
    endLine,
    unfinished: () => line,
  };
}
