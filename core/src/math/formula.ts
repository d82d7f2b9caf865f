import jsep from 'jsep';
import { UserError } from '../base/errors.ts';
import { countOf } from '../channels/numbers.ts';
import { BINARY, chainOf, FUNCTIONS, LONGEST_SMOOTHING_S, taking, UNARY, type Operation } from './operations.ts';

const LONGEST_FORMULA = 1000;
const DEEPEST_NESTING = 20;

export class FormulaError extends UserError {
  /** Where in the formula, counting from 0. */
  at: number;

  constructor(problem: string, at: number) {
    super(`${problem} at character ${at + 1}.`);
    this.at = at;
  }
}

export interface ChannelTerm {
  kind: 'channel';
  name: string;
  at: number;
}

export type Term =
  | ChannelTerm
  | { kind: 'number'; value: number }
  | { kind: 'operation'; name: string; operation: Operation; operands: Term[] };

/** `end` is set on whatever stands alone: the whole formula, an argument, or the inside of brackets. */
type Node = jsep.CoreExpression & { end?: number };

jsep.removeAllLiterals();
jsep.removeAllUnaryOps();
jsep.removeAllBinaryOps();
jsep.addLiteral('pi', Math.PI);
for (const sign of Object.keys(UNARY)) jsep.addUnaryOp(sign);
for (const [sign, [precedence]] of Object.entries(BINARY)) jsep.addBinaryOp(sign, precedence, sign === '^');
jsep.hooks.add('after-expression', function ({ node }) {
  if (node) node.end = this.index;
});

const WORD = /"[^"]*"|'[^']*'|[\w$\u0080-\uffff]+/g;
const KEYWORD = /^(pi|and|or)$/i;

/** Throws a FormulaError that points to the fault. `channelNames` stay channels, even one called `PI`. */
export function parseFormula(formula: string, channelNames: readonly string[] = []): Term {
  if (formula.length > LONGEST_FORMULA) {
    throw new FormulaError(`The formula passes its limit of ${LONGEST_FORMULA} characters`, LONGEST_FORMULA);
  }
  // Phone keyboards curl quotes, and pasted text brings typeset signs.
  const text = formula
    .replace(/[“”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/×/g, '*')
    .replace(/\s/g, ' ')
    .replace(WORD, (word) => (KEYWORD.test(word) && !channelNames.includes(word) ? word.toLowerCase() : word));
  refuseDeepNesting(text);
  return termOf(syntaxOf(text), text);
}

function refuseDeepNesting(text: string) {
  let depth = 0;
  for (const { 0: sign, index } of text.matchAll(/"[^"]*"|[()[\]]/g)) {
    if (sign.length === 1) depth += '(['.includes(sign) ? 1 : -1;
    if (depth > DEEPEST_NESTING) throw new FormulaError(`Nested more than ${DEEPEST_NESTING} deep`, index);
  }
}

function syntaxOf(text: string) {
  try {
    return jsep(text);
  } catch (error) {
    const { description = 'Unreadable formula', index = 0 } = error as { description?: string; index?: number };
    throw new FormulaError(description.replace('missing unaryOp argument', 'Expected expression'), index);
  }
}

function termOf(expression: jsep.Expression, text: string): Term {
  const node = expression as Node;
  const inner = (child: jsep.Expression) => termOf(child, text);
  switch (node.type) {
    case 'Identifier':
      return { kind: 'channel', name: node.name, at: placeOf(node.name, text) };
    case 'Literal':
      return typeof node.value === 'string'
        ? { kind: 'channel', name: node.value, at: text.indexOf(node.raw) }
        : { kind: 'number', value: Number(node.value) };
    case 'UnaryExpression':
      return signed(node.operator, inner(node.argument));
    case 'BinaryExpression': {
      const left = node.left as Node;
      const chain = chainIn(node);
      if (chain) {
        const { operation, first } = chain;
        if (chainIn(first))
          throw new FormulaError('Join more than two comparisons with "and"', text.search(/[<>=]|!=/));
        const operands = [first.left, first.right, node.right].map(inner);
        return { kind: 'operation', name: node.operator, operation, operands };
      }
      // The parser binds a sign tightest, but on paper -x^2 is -(x^2).
      return node.operator === '^' && left.type === 'UnaryExpression' && left.end === undefined
        ? signed(left.operator, joined('^', inner(left.argument), inner(node.right)))
        : joined(node.operator, inner(left), inner(node.right));
    }
    case 'ConditionalExpression':
      return called('if', [node.test, node.consequent, node.alternate].map(inner), 0);
    case 'CallExpression': {
      const callee = node.callee as Node;
      if (callee.type !== 'Identifier') throw new FormulaError('Expected an operator', text.search(/[)"']\s*\(/) + 1);
      return called(callee.name, node.arguments.map(inner), placeOf(callee.name, text));
    }
    case 'Compound':
      throw strayPart(node.body[0], text);
    case 'SequenceExpression':
      throw strayPart(node.expressions[0], text);
    default:
      throw new FormulaError('Put a name with spaces or signs in "quotes"', Math.max(0, text.search(/\[|\.\D/)));
  }
}

/** A comparison that goes on from another, with no brackets between. */
function chainIn({ operator, left }: jsep.BinaryExpression) {
  const first = left as Node;
  if (first.type !== 'BinaryExpression' || first.end !== undefined) return undefined;
  const operation = chainOf(first.operator, operator);
  return operation && { operation, first };
}

const signed = (name: string, operand: Term): Term => {
  return { kind: 'operation', name, operation: taking(1, UNARY[name]), operands: [operand] };
};

const joined = (name: string, ...operands: Term[]): Term => {
  return { kind: 'operation', name, operation: taking(2, BINARY[name][1]), operands };
};

function called(spelling: string, operands: Term[], at: number): Term {
  const name = spelling.toLowerCase();
  const operation = FUNCTIONS.get(name);
  if (!operation) throw new FormulaError(`Unknown function "${spelling}"`, at);
  const [fewest, most] = operation.arity;
  if (operands.length < fewest || operands.length > most) {
    throw new FormulaError(`${name} takes ${fewest < most ? `${fewest} or ` : ''}${countOf(most, 'value')}`, at);
  }
  if (name === 'smooth' && !(constantOf(operands[1]) > 0 && constantOf(operands[1]) <= LONGEST_SMOOTHING_S)) {
    throw new FormulaError(`smooth needs a number of seconds above 0 and up to ${LONGEST_SMOOTHING_S}`, at);
  }
  return { kind: 'operation', name, operation, operands };
}

/** NaN unless it is made of numbers alone. */
export function constantOf(term: Term): number {
  if (term.kind === 'number') return term.value;
  if (term.kind === 'channel' || !('pure' in term.operation)) return NaN;
  const [a, b = 0, c = 0] = term.operands.map(constantOf);
  return term.operation.pure(a, b, c);
}

function strayPart(first: jsep.Expression | undefined, text: string) {
  if (!first) return new FormulaError('Expected a formula', 0);
  const at = (first as Node).end ?? 0;
  const digits = /^,(\d+)/.exec(text.slice(at))?.[1];
  if (!digits) return new FormulaError('Expected an operator', at);
  return new FormulaError(
    `Use a point for decimals${digits.length === 3 ? ', and nothing between thousands,' : ''}`,
    at,
  );
}

/** The parser keeps no positions, so a name is found again among the formula's words. */
function placeOf(name: string, text: string) {
  return [...text.matchAll(WORD)].find(([word]) => word === name)?.index ?? 0;
}

export function channelsIn(term: Term): ChannelTerm[] {
  if (term.kind === 'operation') return term.operands.flatMap(channelsIn);
  return term.kind === 'channel' ? [term] : [];
}

/** A channel's name as a formula must spell it. */
export function spellChannel(name: string) {
  return /^[A-Za-z_]\w*$/.test(name) && !KEYWORD.test(name) && name !== 'this' ? name : JSON.stringify(name);
}
