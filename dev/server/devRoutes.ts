import { Hono } from 'hono';
import type { SmsInbox } from './smsInbox';

const RECENT_MESSAGE_COUNT = 5;

/** Every street meets the opposite edge at the same offset, so that copies join seamlessly. */
const MAP_TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#f1eff5"/>
  <rect x="84" y="112" width="88" height="76" rx="8" fill="#dcebd9"/>
  <path fill="#e6e3ee" d="M12 40h46v22H12zM12 68h26v18H12zM86 40h30v46H86zM138 40h36v20h-36z
    M198 40h44v44h-44zM14 114h42v30H14zM14 152h24v36H14zM198 114h22v72h-22zM228 114h18v34h-18z
    M86 212h58v30H86zM198 212h42v22h-42zM16 212h40v32H16z"/>
  <path fill="none" stroke="#fff" stroke-width="4" d="M0 28h256M0 200h256M186 0v256M127 28v72"/>
  <path fill="none" stroke="#fff" stroke-width="9" d="M0 100h256M72 0v256"/>
</svg>`;

/** The routes that the app's dev entry reads in place of an SMS client and a map provider. */
export function createDevRoutes(smsInbox: SmsInbox): Hono {
  return new Hono()
    .get('/dev/sms', (c) => {
      const messages = smsInbox.messages.map((message, index) => ({ id: index + 1, ...message }));
      return c.json({ messages: messages.slice(-RECENT_MESSAGE_COUNT) });
    })
    .get('/dev/tile.svg', (c) =>
      c.body(MAP_TILE_SVG, 200, {
        'Content-Type': 'image/svg+xml',
        'Cache-Control': 'max-age=3600',
      }),
    );
}
