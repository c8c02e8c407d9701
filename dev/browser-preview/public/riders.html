<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Gleisfunk: two riders</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: lightsteelblue;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 28px;
      }
    </style>
  </head>
  <body>
    <iframe title="First rider" src="/?rider=first"></iframe>
    <iframe title="Second rider" src="/?rider=second"></iframe>
  </body>
</html>
