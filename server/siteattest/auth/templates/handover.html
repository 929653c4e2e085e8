<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
  <style>
    body { display: grid; place-items: center; min-height: 100dvh; margin: 0; background: #000; color: #fff; font: 16px/1.5 "Noto Sans", system-ui, sans-serif; text-align: center; }
    main { max-width: 326px; padding: 32px; }
    h1 { margin: 20px 0 32px; font-size: 26px; line-height: 1.3; }
    a { display: block; padding: 16px; border-radius: 28px; background: #62c268; color: #000; font-size: 17px; font-weight: 600; text-decoration: none; }
    p { margin: 32px 0 12px; color: #adadad; font-size: 15px; }
    code { display: block; padding: 14px; border-radius: 10px; background: #222; font: 700 22px Menlo, Consolas, monospace; letter-spacing: 4px; user-select: all; }
  </style>
</head>
<body>
  <main>
    <svg width="72" height="72" viewBox="0 0 24 24" fill="none" stroke="#62c268" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="m8 12 3 3 5-6"/></svg>
    <h1>{{ heading }}</h1>
    <a href="{{ app_link }}">{{ action_label }}</a>
    <p>{{ hint }}</p>
    <code>{{ code }}</code>
  </main>
</body>
</html>
