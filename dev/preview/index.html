<!DOCTYPE html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>ドボトレ</title>
    <link rel="icon" href="data:," />
    <!-- NativeWind reads its settings from the style sheet when its script starts. -->
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
