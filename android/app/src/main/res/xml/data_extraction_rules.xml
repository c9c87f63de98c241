<?xml version="1.0" encoding="utf-8"?>
<!-- The database holds the session token. From Android 12, allowBackup="false" does not stop device transfers. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
