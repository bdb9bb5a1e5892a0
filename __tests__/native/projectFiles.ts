import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { parse, type PlistObject } from 'plist';

export const resolveProjectPath = (relativePath: string): string =>
  path.resolve(__dirname, '../..', relativePath);

export const readText = (relativePath: string): string =>
  readFileSync(resolveProjectPath(relativePath), 'utf8');

export const readPlist = (relativePath: string): PlistObject =>
  parse(readText(relativePath)) as PlistObject;

/** Throws when the file is not well-formed XML. */
export const readXmlElements = (
  relativePath: string,
  tagName: string,
): Element[] => {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(readText(relativePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
};
