import {readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';

export const PLATFORMS = ['android', 'ios'];

export const readText = path => readFileSync(path, 'utf8');

/** Throws on malformed XML. Each element is an array, and attributes lose their namespace. */
export const readXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path), true);

export const listFontNames = () =>
  require('../../react-native.config')
    .assets.flatMap(directory => readdirSync(directory))
    .sort();
