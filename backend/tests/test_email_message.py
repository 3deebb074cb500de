from email import message_from_bytes, policy

from saff.adapters.smtp import build_message


def build_and_parse(subject, body="Body"):
    message = build_message("Saff <saff@example.com>", "maryam@example.com", subject, body)
    return message_from_bytes(message.as_bytes(), policy=policy.default)


def test_arabic_text_survives_encoding():
    message = build_and_parse("رمز الدخول", "رمز دخولك 123456")

    assert (message["Subject"], message.get_content()) == ("رمز الدخول", "رمز دخولك 123456\n")


def test_encoded_word_in_the_subject_stays_text():
    message = build_and_parse("=?utf-8?q?Noor=0AReply-To:_other@example.com?=")

    assert message["Reply-To"] is None
    assert "Noor=0AReply-To" in message["Subject"]
