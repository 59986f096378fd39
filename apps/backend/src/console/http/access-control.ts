import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import { createStylesheet } from './stylesheet';
import { readTextFields } from './forms';

// Any port is accepted, because a tunnel can listen on another port than the console.
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\])(:\d{1,5})?$/;

function isForeignRequest({ headers, method }: FastifyRequest): boolean {
  if (!LOOPBACK_HOST_PATTERN.test(headers.host ?? '')) return true;
  if (headers.origin !== undefined) return headers.origin !== `http://${headers.host}`;

  const isFromOtherSite = ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']));
  const isLinkNavigation = method === 'GET' && headers['sec-fetch-mode'] === 'navigate';
  return isFromOtherSite && !isLinkNavigation;
}

function isSameToken(candidate: string, accessToken: string): boolean {
  const actual = Buffer.from(candidate);
  const expected = Buffer.from(accessToken);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Cookies ignore the port, so two consoles open in one browser need different names. */
function getCookieName(request: FastifyRequest): string {
  return `miqdar_console_${request.port}`;
}

export function registerAccessControl(server: FastifyInstance, accessToken: string): void {
  // Assets are refused too, so the refusal page embeds its styles.
  const stylesheet = createStylesheet(['base']);
  const denyAccess = (reply: FastifyReply, statusCode: 401 | 403): FastifyReply =>
    reply.code(statusCode).view('access-denied', { statusCode, stylesheet, nonce: reply.cspNonce });

  server.addHook('onRequest', async (request, reply) => {
    if (isForeignRequest(request)) return denyAccess(reply, 403);

    const { token } = readTextFields(request.query, ['token']);
    if (request.method === 'GET' && isSameToken(token, accessToken)) {
      // A Strict cookie is withheld from this redirect when the link is opened from another site.
      const cookieOptions = { path: '/', httpOnly: true, sameSite: 'lax' } as const;
      return reply.setCookie(getCookieName(request), accessToken, cookieOptions).redirect('/inbox');
    }
    if (!isSameToken(request.cookies[getCookieName(request)] ?? '', accessToken)) {
      return denyAccess(reply, 401);
    }
  });
}
