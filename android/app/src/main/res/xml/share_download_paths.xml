<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's FileProvider paths, which cover the whole cache directory. -->
<paths>
    <cache-path name="shared" path="shared/" />
</paths>
