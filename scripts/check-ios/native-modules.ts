import assert from 'node:assert/strict';

import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { difference } from 'es-toolkit';

import { NEUTRAL_EYES } from '@/lib/tracking/types';

import { readModuleSources, type Sources } from './module-sources';

registerDynamicLanguage({ swift });

/** The fields of the types that the modules import rather than declare. */
const IMPORTED_FIELD_NAMES = Object.keys(NEUTRAL_EYES);

const readString = (literal: SgNode) => literal.text().slice(1, -1);
const findText = (root: SgNode, kind: string) => root.find({ rule: { kind } })?.text() ?? '';
const findNodes = (root: SgNode, kind: string) => root.findAll({ rule: { kind } });

/** tree-sitter marks an unexpected token as ERROR, and inserts a missing one as an empty leaf. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

/** Returns the string literals that Swift code passes directly to `functionName`. */
function findStringArguments(root: SgNode, functionName: string): string[] {
  const callPattern = new RegExp(`^(self\\??\\.)?${functionName}\\(`);
  return root
    .findAll({ rule: { kind: 'line_string_literal', inside: { kind: 'value_argument' } } })
    .filter((literal) => {
      const call = literal.ancestors().find((node) => node.kind() === 'call_expression');
      return callPattern.test(call?.text() ?? '');
    })
    .map(readString);
}

/** Lists a Swift module's definition as entries such as `Function start`. */
function listDefinedMembers(swiftModule: SgNode): string[] {
  return ['Function', 'AsyncFunction', 'Events'].flatMap((component) =>
    findStringArguments(swiftModule, component).map((name) => `${component} ${name}`),
  );
}

/**
 * Reads a *-module.ts file. The properties of its *Module and *Events interfaces are `members`, in
 * the format of `listDefinedMembers`. Other properties and string literal types are `payloadNames`.
 */
function parseDeclaration(source: string) {
  const root = parse(Lang.TypeScript, source).root();
  const members: string[] = [];
  const payloadNames = root
    .findAll({ rule: { kind: 'string', inside: { kind: 'literal_type' } } })
    .map(readString);

  for (const property of findNodes(root, 'property_signature')) {
    const name = findText(property, 'property_identifier');
    const [, declaration] = property.ancestors();
    const interfaceName =
      declaration?.kind() === 'interface_declaration'
        ? findText(declaration, 'type_identifier')
        : '';
    const component = property.text().includes('=> Promise<') ? 'AsyncFunction' : 'Function';
    if (interfaceName.endsWith('Module')) members.push(`${component} ${name}`);
    else if (interfaceName.endsWith('Events')) members.push(`Events ${name}`);
    else payloadNames.push(name);
  }

  const nameLiteral = root.find('requireNativeModule<$TYPE>($NAME)')?.getMatch('NAME');
  assert(nameLiteral, 'A *-module.ts file must call requireNativeModule.');
  return { moduleName: readString(nameLiteral), members, payloadNames };
}

/** Returns one message per Swift syntax error and per name on which the two languages disagree. */
export function findModuleErrors(swiftSources: Sources, typescriptSources: Sources): string[] {
  const errors: string[] = [];
  function reportMissing(expectedNames: string[], actualNames: string[], prefix: string) {
    errors.push(...difference(expectedNames, actualNames).map((name) => `${prefix} ${name}`));
  }

  const swiftRoots: SgNode[] = [];
  for (const [filePath, source] of Object.entries(swiftSources)) {
    const root = parse('swift', source).root();
    swiftRoots.push(root);
    for (const node of findSyntaxErrors(root)) {
      errors.push(`${filePath}:${node.range().start.line + 1}: syntax error`);
    }
  }

  const declarations = Object.values(typescriptSources).map(parseDeclaration);
  for (const { moduleName, members } of declarations) {
    const root = swiftRoots.find((node) => findStringArguments(node, 'Name').includes(moduleName));
    if (!root) {
      errors.push(`No Swift module is named ${moduleName}`);
      continue;
    }
    const definedMembers = listDefinedMembers(root);
    reportMissing(members, definedMembers, `${moduleName}: Swift lacks`);
    reportMissing(definedMembers, members, `${moduleName}: TypeScript lacks`);
  }

  const sentEvents = swiftRoots.flatMap((root) => findStringArguments(root, 'sendEvent'));
  const declaredEvents = swiftRoots.flatMap((root) => findStringArguments(root, 'Events'));
  reportMissing(sentEvents, declaredEvents, 'Swift sends the undeclared event');
  reportMissing(declaredEvents, sentEvents, 'Swift never sends');
  reportMissing(
    [...IMPORTED_FIELD_NAMES, ...declarations.flatMap(({ payloadNames }) => payloadNames)],
    swiftRoots.flatMap((root) => findNodes(root, 'line_string_literal')).map(readString),
    'Swift never serializes',
  );
  return errors;
}

export function checkNativeModules(): void {
  const errors = findModuleErrors(readModuleSources('.swift'), readModuleSources('-module.ts'));
  assert(errors.length === 0, errors.join('\n'));
}
