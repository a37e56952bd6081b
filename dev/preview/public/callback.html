<!DOCTYPE html>
<!-- The sign-in popup ends here. The preview reads its address and closes it. -->
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <title>ドボトレ</title>
    <link rel="icon" href="data:," />
  </head>
</html>
