import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';

export const HtmlDocument: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <>
    {raw('<!doctype html>')}
    <html lang="ru">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · Медуница`}</title>
        <link rel="icon" href="/counter/assets/icon.svg" />
        <link rel="stylesheet" href="/counter/assets/counter.css" />
      </head>
      <body>{children}</body>
    </html>
  </>
);
