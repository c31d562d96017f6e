import ipaddr from 'ipaddr.js';
import punycode from 'punycode.js';
import {splitPath} from './split_path';

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const MISTYPED_SCHEME = /^https?(:\/[^/]|:?\/?$|\/)/i;
const DOMAIN_OR_IP_ADDRESS = /^([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])$/;
const PRIVATE_DOMAIN = /^[^.]+$|\.(local|lan|internal|home\.arpa|ts\.net)$/;
const PRIVATE_IP_RANGES = [
  'loopback',
  'private',
  'carrierGradeNat',
  'uniqueLocal',
];

// A PHP entry point and whatever follows it are never part of the server URL.
const ENTRY_POINT_PATH =
  /\/(index|remote|public|status|ocs\/v[12])\.php(\/.*)?$/i;

// The first path segments of Nextcloud's pages when URLs omit "index.php".
const PAGE_SEGMENTS = ['apps', 'call', 'f', 'login', 's', 'settings', 'u'];

/** `code` is 'empty', 'invalid' or 'insecure'. */
export class ServerAddressError extends Error {
  constructor(code) {
    super(`The server address is ${code}.`);
    this.name = 'ServerAddressError';
    this.code = code;
  }
}

// react-native-url-polyfill leaves non-ASCII host names as they are.
function encodeHostname(hostname) {
  const visibleName = hostname.replace(/\p{Cf}/gu, '');
  const asciiName = punycode.toASCII(
    visibleName.normalize('NFKC').toLowerCase(),
  );
  return asciiName.replace(/\.$/, '');
}

function isPrivateHost(hostname) {
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address)
    ? PRIVATE_IP_RANGES.includes(ipaddr.process(address).range())
    : PRIVATE_DOMAIN.test(hostname);
}

function parseHttpUrl(address) {
  const href = SCHEME.test(address) ? address : `https://${address}`;
  if (MISTYPED_SCHEME.test(address) || !URL.canParse(href)) {
    throw new ServerAddressError('invalid');
  }
  const url = new URL(href);
  const hostname = encodeHostname(url.hostname);
  const isHttp = ['http:', 'https:'].includes(url.protocol);
  const hasCredentials = url.username !== '' || url.password !== '';
  if (!isHttp || hasCredentials || !DOMAIN_OR_IP_ADDRESS.test(hostname)) {
    throw new ServerAddressError('invalid');
  }
  url.hostname = hostname;
  return url;
}

/** Returns the server URL, without a trailing slash, for a typed or pasted address. */
export function parseServerAddress(text) {
  const address = text.trim();
  if (address === '') {
    throw new ServerAddressError('empty');
  }
  const url = parseHttpUrl(address);
  if (url.protocol === 'http:' && !isPrivateHost(url.hostname)) {
    throw new ServerAddressError('insecure');
  }
  const segments = splitPath(url.pathname.replace(ENTRY_POINT_PATH, ''));
  return [url.origin, ...segments].join('/');
}

/**
 * Returns the URLs at which the server may be installed, longest first. In
 * "/apps/cloud", "apps" can be a page or a sub-directory; only a request tells.
 */
export function getCandidateServerUrls(serverUrl) {
  const {origin, pathname} = new URL(serverUrl);
  const segments = splitPath(pathname);
  const parentUrls = segments.flatMap((segment, index) =>
    PAGE_SEGMENTS.includes(segment.toLowerCase())
      ? [[origin, ...segments.slice(0, index)].join('/')]
      : [],
  );
  return [serverUrl, ...parentUrls.reverse()];
}

/** HTTP is accepted only for a private host, and never in place of HTTPS. */
export function isRedirectAllowed(sourceUrl, targetUrl) {
  const {protocol, hostname} = new URL(targetUrl);
  return (
    protocol === 'https:' ||
    (sourceUrl.startsWith('http:') && isPrivateHost(hostname))
  );
}

/** Formats `serverUrl` for display, as in "cloud.example.com/sub". */
export function formatServerUrl(serverUrl) {
  const {hostname, port, pathname} = new URL(serverUrl);
  const host = punycode.toUnicode(hostname) + (port && `:${port}`);
  return [host, ...splitPath(pathname)].join('/');
}
