import pytest

ANDROID_URL = "/.well-known/assetlinks.json"
APPLE_URL = "/.well-known/apple-app-site-association"


def test_android_file_names_the_package_and_its_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["ab:12", " CD:34"]

    assert client.get(ANDROID_URL).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.pinstead.app",
                "sha256_cert_fingerprints": ["AB:12", "CD:34"],
            },
        }
    ]


def test_apple_file_claims_address_links_except_the_plate(client, settings):
    settings.IOS_APP_ID = "ABCDE12345.com.pinstead.app"

    assert client.get(APPLE_URL).json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.com.pinstead.app"],
            "components": [{"/": "/a/*/plate.png", "exclude": True}, {"/": "/a/*"}],
        }
    ]


@pytest.mark.parametrize("url", [ANDROID_URL, APPLE_URL])
def test_unconfigured_file_is_not_found(client, url):
    assert client.get(url).status_code == 404
