import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export type NativeLanguage = 'swift' | 'kotlin';

export function parseSource(language: NativeLanguage, source: string): SgNode {
  return parse(language, source).root();
}

export function parseSourceFile(file: string): SgNode {
  return parseSource(file.endsWith('.swift') ? 'swift' : 'kotlin', readFileSync(file, 'utf8'));
}

/** The 1-based lines of unexpected text and of tokens that the parser had to insert. */
export function findSyntaxErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const isInsertedToken = !node.isNamed() && start.index === end.index;
  if (node.kind() === 'ERROR' || isInsertedToken) return [start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}

function findType(root: SgNode, typeName: string): SgNode {
  const declaration = root.find({
    rule: { kind: 'class_declaration', has: { kind: 'type_identifier', regex: `^${typeName}$` } },
  });
  if (!declaration) throw new Error(`No type is named ${typeName}`);
  return declaration;
}

/** Maps each field of a Swift struct or a Kotlin data class to its type, such as `String?`. */
export function getFieldTypes(root: SgNode, typeName: string): Record<string, string> {
  const fields = findType(root, typeName)
    .text()
    .matchAll(/\b(?:let|val) (\w+): (\w+\??)/g);
  return Object.fromEntries([...fields].map(([, name, type]) => [name, type]));
}

/** The serialized names of an enum: a Kotlin entry's `@SerialName`, or a Swift case's own name. */
export function getEnumValues(root: SgNode, typeName: string): string[] {
  return findType(root, typeName)
    .findAll({ rule: { kind: 'enum_entry' } })
    .flatMap((entry) => {
      const serialName = /@SerialName\("(\w+)"\)/.exec(entry.text())?.[1];
      if (serialName) return [serialName];
      return entry.findAll({ rule: { kind: 'simple_identifier' } }).map((name) => name.text());
    });
}
