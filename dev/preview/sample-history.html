<!DOCTYPE html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <title>ドボトレ</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./sampleHistory.ts"></script>
  </head>
</html>
