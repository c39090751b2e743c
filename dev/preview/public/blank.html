<!DOCTYPE html>
<!-- End-to-end tests load this page to write localStorage while the app is not running. -->
<title>Blank</title>
<link rel="icon" href="data:," />
