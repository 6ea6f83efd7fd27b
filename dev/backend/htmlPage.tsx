import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const STYLE = `body{font:16px/1.5 Noto,sans-serif;color:#1f2937;max-width:46rem;margin:1rem auto;padding:0 1rem}
  h2{border-top:1px solid #d1d5db;padding-top:1rem}button,input{font:inherit;padding:.4rem .8rem;margin:.2rem}
  figure{display:inline-block;margin:0 1rem 0 0;text-align:center}p{overflow-wrap:anywhere}`;

export function htmlPage(title: string, body: ReactNode, moreStyle = ''): string {
  return `<!doctype html>${renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>{title}</title>
        <meta name="viewport" content="width=device-width" />
        <link rel="icon" href="data:," />
        <style>{moreStyle + STYLE}</style>
      </head>
      <body>
        <h1>{title}</h1>
        {body}
      </body>
    </html>,
  )}`;
}
