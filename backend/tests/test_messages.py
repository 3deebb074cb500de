import pytest

from saff.core.enums import Language
from saff.core.messages import isolate_name


@pytest.mark.parametrize(
    ("language", "name"), [(Language.ENGLISH, "مسجد النور"), (Language.ARABIC, "Masjid (East)")]
)
def test_a_name_of_the_opposite_direction_is_isolated(language, name):
    assert isolate_name(language, name) == f"\u2068{name}\u2069"


@pytest.mark.parametrize(
    ("language", "name"), [(Language.ARABIC, "مسجد النور"), (Language.ENGLISH, "Masjid (East)")]
)
def test_a_name_of_the_same_direction_is_unchanged(language, name):
    assert isolate_name(language, name) == name
