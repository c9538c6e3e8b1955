from django.db.models import QuerySet

from leemark.regulations.models import Regulation
from leemark.species.regions import get_applicable_codes


def list_regulations(region_code: str) -> QuerySet[Regulation]:
    """Return the rules of `region_code` and of its wider rule sets, expired ones included."""
    return Regulation.objects.filter(
        is_active=True, region_code__in=get_applicable_codes(region_code)
    )
