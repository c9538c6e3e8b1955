import pytest
from django.core.management import CommandError, call_command

from leemark.regulations.csv_reader import MAX_FILE_BYTES
from leemark.regulations.models import Regulation
from tests.regulations.factories import RegulationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def import_text(tmp_path):
    def run_import(text, encoding="utf-8"):
        path = tmp_path / "rules.csv"
        path.write_text(text, encoding=encoding)
        call_command("import_regulations", path)

    return run_import


def create_csv(**values):
    row = {"region_code": "IE", "species": "Gadus morhua", "source": "Act", "notes": "n"} | values
    return ",".join(row) + "\n" + ",".join(f'"{value}"' for value in row.values())


def test_reads_a_spreadsheet_export_with_title_and_decimal_comma(import_text):
    import_text(
        "\ufeffLimits 2027;;;\r\n\r\nRegion code;Species;Min size (cm);Source\r\n"
        "ie; GADUS MORHUA ;35,5;Act\r\n;;;\r\n"
    )
    rule = Regulation.objects.get()
    assert (rule.region_code, rule.species, rule.min_size_cm) == ("IE", "gadus-morhua", 35.5)


def test_reads_several_closed_periods(import_text):
    import_text(create_csv(closed_periods="12-01..02-29, 05-01..08-31"))
    assert Regulation.objects.get().closed_periods == [
        {"start": "12-01", "end": "02-29"},
        {"start": "05-01", "end": "08-31"},
    ]


@pytest.mark.parametrize(("text", "expected"), [("Yes", True), ("TRUE", True), ("no", False)])
def test_reads_flag(import_text, text, expected):
    import_text(create_csv(is_retention_prohibited=text))
    assert Regulation.objects.get().is_retention_prohibited is expected


def test_replaces_the_rule_with_the_same_key(import_text):
    RegulationFactory(region_code="IE", species="gadus-morhua", source="Act", is_edited=False)
    import_text(create_csv(min_size_cm="40"))
    assert list(Regulation.objects.values_list("min_size_cm", "is_edited")) == [(40, True)]


def test_reports_every_invalid_row_and_imports_nothing(import_text):
    with pytest.raises(CommandError, match=r"(?s)Line 3: species 'Nemo'.*Line 4: bag_limit '-1'"):
        import_text(
            "region_code,species,bag_limit,source\n"
            "IE,Gadus morhua,2,Act\nIE,Nemo,2,Act\nIE,Molva molva,-1,Act\n"
        )
    assert not Regulation.objects.exists()


@pytest.mark.parametrize(
    ("values", "message"),
    [
        ({"region_code": "ATLANTIS"}, "region_code 'ATLANTIS'"),
        ({"min_size_cm": "nan"}, "min_size_cm 'nan'"),
        ({"min_size_cm": "1,234"}, "min_size_cm '1,234'"),
        ({"min_size_cm": "50", "max_size_cm": "40"}, "less than min_size_cm"),
        ({"closed_periods": "02-30..03-31"}, "02-30 is not a valid MM-DD"),
        ({"valid_until": "01/02/2027"}, "YYYY-MM-DD"),
        ({"scope": "kayak"}, "scope 'kayak'"),
        ({"is_reference_size": "maybe"}, "Expected yes or no"),
        ({"source_url": "javascript:alert(1)"}, "source_url"),
        ({"notes": ""}, "Set bag_limit or one of"),
        ({"minimum": "35"}, "Unknown column 'minimum'"),
    ],
)
def test_error_names_the_cause(import_text, values, message):
    with pytest.raises(CommandError, match=message):
        import_text(create_csv(**values))


def test_rejects_duplicate_key(import_text):
    text = create_csv()
    with pytest.raises(CommandError, match=r"Line 3: same .* as line 2"):
        import_text(f"{text}\n{text.splitlines()[1]}")


def test_rejects_cell_without_heading(import_text):
    with pytest.raises(CommandError, match="'5' has no column heading"):
        import_text("region_code,species,source,min_size_cm\nIE,Gadus morhua,Act,35,5")


def test_rejects_other_encoding(import_text):
    with pytest.raises(CommandError, match="is not UTF-8"):
        import_text(create_csv(source="Arrêté"), encoding="cp1252")


def test_rejects_oversized_file(import_text):
    with pytest.raises(CommandError, match="exceeds the limit"):
        import_text("x" * (MAX_FILE_BYTES + 1))
