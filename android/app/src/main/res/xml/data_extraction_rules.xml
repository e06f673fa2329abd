<?xml version="1.0" encoding="utf-8"?>
<!--
    An include rule excludes everything else: the catalog and the spine photos,
    which are in the file domain, and the keychain, whose key stays on the device.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
