import { findSyntaxErrorLines, parseSource } from './nativeSource';

it.each([
  { language: 'swift', source: 'struct A {\n  let a: = 1\n}\n' },
  { language: 'swift', source: 'func run() {\n  print("a"\n}\n' },
  { language: 'kotlin', source: 'class A {\n  val = 1 +\n}\n' },
  { language: 'kotlin', source: 'fun run() {\n  print("a"\n}\n' },
] as const)('finds the syntax error in the $language source $source', ({ language, source }) => {
  expect(findSyntaxErrorLines(parseSource(language, source))).not.toEqual([]);
});
