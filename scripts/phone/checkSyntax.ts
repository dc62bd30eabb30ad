import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import plist from '@expo/plist';
import { listFiles, readText, runCommand } from './checkTools';

/** The conversion phase builds the syntax tree, and does not resolve Gradle's classes. */
const GROOVY_PARSE_SCRIPT = `
  args.each { filePath ->
    def unit = new org.codehaus.groovy.control.CompilationUnit()
    unit.addSource(new File(filePath))
    unit.compile(org.codehaus.groovy.control.Phases.CONVERSION)
  }`;

registerDynamicLanguage({ kotlin, swift });

/** tree-sitter recovers with an ERROR node, or with an empty node in place of a missing token. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return node;
  }
  return node.children().map(findSyntaxError).find(Boolean);
}

function parseSources(language: 'kotlin' | 'swift', pathspec: string): void {
  for (const filePath of listFiles(pathspec)) {
    const errorNode = findSyntaxError(parse(language, readText(filePath)).root());
    if (errorNode) {
      assert.fail(`${filePath}:${errorNode.range().start.line + 1} has a syntax error`);
    }
  }
}

export function parseKotlinAndSwift(): void {
  parseSources('kotlin', '*.kt');
  parseSources('swift', 'ios/*.swift');
}

export function parseBuildScripts(): void {
  runCommand('groovy', ['-e', GROOVY_PARSE_SCRIPT, ...listFiles('*.gradle')]);
  listFiles('ios/Podfile', '*.podspec').forEach(filePath => runCommand('ruby', ['-c', filePath]));
  listFiles('ios/*.sh').forEach(filePath => runCommand('bash', ['-n', filePath]));
}

export function parseXmlFiles(): void {
  const plistPaths = listFiles('ios/*.plist', 'ios/*.xcprivacy', 'ios/*.entitlements');
  const xmlPaths = listFiles('android/*.xml', 'ios/*.xcscheme');
  runCommand('xmllint', ['--noout', '--nonet', ...plistPaths, ...xmlPaths]);
  plistPaths.forEach(filePath => plist.parse(readText(filePath)));
}
